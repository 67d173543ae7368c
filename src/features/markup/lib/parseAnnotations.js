/** The annotations of a `photos` row; empty without markup. */
const parseAnnotations = ({ annotationsJson }) => JSON.parse(annotationsJson) ?? [];

export default parseAnnotations;
