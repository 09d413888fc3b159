// Says in one line what to do when Poetry or the server's packages are missing.
import { spawnSync } from 'node:child_process';

const isSuccessful = (command) => spawnSync(command, { shell: true }).status === 0;

if (!isSuccessful('poetry -C apps/api run python -c "import loungeway, loungeway_dev"')) {
  console.error(
    isSuccessful('poetry --version')
      ? "The server's packages are missing. Run: poetry -C apps/api install"
      : 'Poetry is missing. Install it (pipx install poetry), then run: poetry -C apps/api install',
  );
  process.exitCode = 1;
}
