/** A form's nested errors as `{ path, message }`, where a path is a field's name: "days.0.end". */
export const errorList = (errors, parents = []) =>
    Object.entries(errors ?? {}).flatMap(([key, error]) =>
        typeof error?.message === "string"
            ? [{ path: [...parents, key].join("."), message: error.message }]
            : errorList(error, [...parents, key]),
    );
