export const isFeed = ({ type }) => type === 'breast' || type === 'bottle';

export const ofType = (events, type) => events.filter((event) => event.type === type);
