import { version } from '../../package.json';
import { createProgram } from './program';

void createProgram(version).parseAsync();
