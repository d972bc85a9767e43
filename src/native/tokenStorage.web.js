const KEY = 'virtual-buzzer.token';

const loadToken = async () => localStorage.getItem(KEY);

const saveToken = async (token) => localStorage.setItem(KEY, token);

const clearToken = async () => localStorage.removeItem(KEY);

export {loadToken, saveToken, clearToken};
