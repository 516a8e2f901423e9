// npm runs `prepare` after every install in the checkout too. Only a package that is leaving it needs the builds.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command = '', npm_config_local_prefix: project = '.' } = process.env;
const isPacking = ['pack', 'publish'].includes(command);
const isDependency = realpathSync(project) !== realpathSync('.');

if (isPacking || isDependency) {
  // The outer command's flags must not steer the install that the build needs.
  const inherited = /^npm_config_(global|location|prefix|local_prefix|omit|dry_run|json)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !inherited.test(name)));
  // Standard output is left to npm, whose callers read the package's name from it.
  execSync('node scripts/install.js && npm run --silent build', { env, stdio: ['ignore', 2, 2] });
}
