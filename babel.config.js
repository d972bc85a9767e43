module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  // Under Jest the setting is read at run time, as each run has its own server.
  plugins: api.env('test')
    ? []
    : [
        [
          'transform-inline-environment-variables',
          {include: ['BUZZER_SERVER_URL']},
        ],
      ],
});
