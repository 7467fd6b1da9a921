import { readConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { exitOnStartupError, startServer, stopOnSignal } from './server.js';

const dependencies = createDependencies(readConfig(process.env));
const server = await startServer(dependencies).catch(exitOnStartupError);
stopOnSignal(server.stop);
