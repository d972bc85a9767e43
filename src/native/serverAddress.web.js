const serverAddress = window.location.origin;

export {serverAddress};
