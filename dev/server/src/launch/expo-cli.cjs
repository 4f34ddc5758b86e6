// Expo's command line, tied to the process that forked it. However that one ends, even by
// SIGKILL, their channel closes.
process.on('disconnect', () => process.exit());

require('expo/bin/cli');
