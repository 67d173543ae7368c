const clock = { getNow: () => Date.now() };

export default clock;
