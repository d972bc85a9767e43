let copied = '';

export default {
  setString: (text) => {
    copied = text;
  },
  getString: async () => copied,
};
