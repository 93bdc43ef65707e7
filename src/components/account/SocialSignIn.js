const SocialSignIn = () => null;

export default SocialSignIn;
