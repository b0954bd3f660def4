// Runs the lib tests once per time zone, because no result may depend on it.
import { execSync } from 'node:child_process';

for (const timeZone of ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland']) {
  console.log(`TZ=${timeZone}`);
  execSync('jest --selectProjects lib', {
    stdio: 'inherit',
    env: { ...process.env, TZ: timeZone },
  });
}
