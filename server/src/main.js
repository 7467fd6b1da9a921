import { readConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { checkFileDirectory } from './files/diskFileStore.js';
import {
  exitOnStartupError,
  exitOnUncaughtError,
  startServer,
  stopOnSignal,
} from './server.js';

try {
  const config = readConfig(process.env);
  await checkFileDirectory(config.fileDirectory);
  const dependencies = createDependencies(config);
  exitOnUncaughtError(dependencies.logger);
  const server = await startServer(dependencies);
  stopOnSignal(server.stop);
} catch (error) {
  exitOnStartupError(error);
}
