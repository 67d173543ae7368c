/** The part before the first comma or line break: "418 Maple Ct". Null stays null. */
const formatShortAddress = (address) => address && (address.split(/[,\n]/)[0] || address);

export default formatShortAddress;
