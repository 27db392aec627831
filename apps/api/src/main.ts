import { createServer } from './server';
import { parseSettings, SettingsError } from './settings/settings';

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  const server = await createServer(settings);
  server.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await server.listen(settings.PORT, settings.HOST);
}

main().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
