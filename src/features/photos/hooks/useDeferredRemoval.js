import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Holds any navigation that would remove the screen until `isBusy` is false. */
const useDeferredRemoval = (isBusy) => {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState(null);
  usePreventRemove(isBusy, ({ data }) => setDeferredAction(data.action));
  useEffect(() => {
    if (deferredAction && !isBusy) navigation.dispatch(deferredAction);
  }, [deferredAction, isBusy, navigation]);
};

export default useDeferredRemoval;
