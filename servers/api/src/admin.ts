import { runCommand } from './admin/commands';
import { exitWith } from './operator-error';
import { loadSettings } from './settings';

try {
  const { dataDir } = loadSettings(process.env).server;
  console.log(await runCommand(dataDir, process.argv.slice(2)));
} catch (error) {
  exitWith(error);
}
