export const getIds = (records) => records.map(({ id }) => id);

export const isUnique = (values) => new Set(values).size === values.length;
