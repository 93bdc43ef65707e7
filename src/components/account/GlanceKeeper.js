const GlanceKeeper = () => null;

export default GlanceKeeper;
