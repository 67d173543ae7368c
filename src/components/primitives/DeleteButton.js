import TextButton from "./TextButton.js";

const DeleteButton = (props) => <TextButton icon="trash-outline" color="dangerText" {...props} />;

export default DeleteButton;
