// A stay of an unfollowed calendar has no feedId, and matches every feed.
const isSameFeed = (stay, event) => (stay.feedId ?? event.feedId) === event.feedId;
const hasSameCheckout = (stay, event) => stay.checkoutDate === event.checkoutDate;

// In order of certainty. A subscribed calendar can give its events new ids when it refreshes.
const MATCHERS = [
  (stay, event) =>
    isSameFeed(stay, event) &&
    stay.eventId === event.eventId &&
    (!stay.isDateFixed || hasSameCheckout(stay, event)),
  hasSameCheckout,
  (stay, event) =>
    stay.isOpen &&
    isSameFeed(stay, event) &&
    stay.checkInDate < event.checkoutDate &&
    event.checkInDate < stay.checkoutDate,
];

/**
 * Compares one property's stored `stays` with the `events` of its feeds, which are
 * `{ feedId, eventId, checkInDate, checkoutDate }`. A stay also has `isOpen` while its turnover is
 * still to do, and `isDateFixed` once its job has started, has a fee, or is cancelled on a checkout
 * day that has come. `readFeedIds` are the feeds that had any event at all.
 *
 * Returns `matches` of `[stay, event]`, `newEvents`, and the future `absentStays` with no event.
 */
const planStayChanges = ({ stays, events, readFeedIds, today }) => {
  // Hosts mirror one platform's stays to the others, so several feeds can show one checkout.
  const distinctEvents = [
    ...new Map(events.toReversed().map((event) => [event.checkoutDate, event])).values(),
  ];
  const eventsByStay = new Map();
  const unmatchedEvents = new Set(distinctEvents);
  for (const isMatch of MATCHERS) {
    for (const stay of stays.filter((other) => !eventsByStay.has(other))) {
      const event = [...unmatchedEvents].find((other) => isMatch(stay, other));
      if (!event) continue;
      eventsByStay.set(stay, event);
      unmatchedEvents.delete(event);
    }
  }
  return {
    matches: [...eventsByStay],
    newEvents: [...unmatchedEvents].filter(({ checkoutDate }) => checkoutDate >= today),
    // A stay can drop out of its feed on its checkout day.
    absentStays: stays.filter(
      (stay) =>
        !eventsByStay.has(stay) && stay.checkoutDate > today && readFeedIds.includes(stay.feedId),
    ),
  };
};

export default planStayChanges;
