import { installIfStale, keepRunning, run } from './run.js';

installIfStale();
run('node', ['scripts/build-web.js']);
keepRunning('node', ['server/bin/cropprice.js', 'demo']);
