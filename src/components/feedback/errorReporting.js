import { isDiskFullError } from "../../helpers/errors.js";
import showToast from "./showToast.js";

const handlersByErrorCode = new Map([["ABORTED", () => {}]]);

/** Replaces the toast for AppErrors with `code`. Returns the function that unregisters. */
export const registerErrorHandler = (code, handleError) => {
  handlersByErrorCode.set(code, handleError);
  return () => {
    handlersByErrorCode.delete(code);
  };
};

const getUserMessage = (error) => {
  if (isDiskFullError(error)) {
    return "Your phone is out of space, so nothing was saved. Free some up and try again.";
  }
  return error.userMessage ?? "That didn't work, and nothing was changed. Try again.";
};

/** Tells the user that an action failed. */
export const showError = (error) => {
  const handleError = handlersByErrorCode.get(error.code);
  if (handleError) {
    handleError(error);
    return;
  }
  if (!error.userMessage) console.error(error);
  showToast(getUserMessage(error), "error");
};
