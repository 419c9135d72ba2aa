// The Expo CLI loads this as CommonJS, so it cannot import src/ui/theme.js. A test compares them.
module.exports = { primary: '#1F7A7C', lightBackground: '#F7F8FA', darkBackground: '#0E1115' };
