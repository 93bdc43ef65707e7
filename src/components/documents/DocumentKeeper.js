const DocumentKeeper = () => null;

export default DocumentKeeper;
