// `prepare` is the only script that npm runs both for `npm pack` and for an install from a git
// address, and both need the built web app. `npm ci` runs it too, and does not.
if (process.env.npm_command !== 'ci') await import('./buildWeb.js');
