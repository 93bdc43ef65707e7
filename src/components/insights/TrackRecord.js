const TrackRecord = () => null;

export default TrackRecord;
