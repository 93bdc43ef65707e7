const HandoverCard = () => null;

export default HandoverCard;
