const items = new Map();

const setItem = async (key, value) => {
  items.set(key, {key, value});
};

const getItem = async (key) => items.get(key) ?? null;

const deleteItem = async (key) => items.delete(key);

export {setItem, getItem, deleteItem};
