// Shared by the API tests, e2e/, dev/ and tools/. Nothing here imports the server's source.
export * from './api-client';
export * from './chat-factories';
export * from './compliance-factories';
export * from './databases';
export * from './document-factories';
export * from './factories';
export * from './file-factories';
export * from './import-factories';
export * from './inspection-factories';
export * from './mail-inbox';
export * from './renewal-factories';
export * from './sample-files';
export * from './task-factories';
export * from './test-clock';
export * from './test-environment';
export * from './test-server';
export * from './wait-until';
