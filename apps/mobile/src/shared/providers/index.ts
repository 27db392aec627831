export { DataProvider } from './DataProvider';
export { PushGatewayContext } from './push-context';
