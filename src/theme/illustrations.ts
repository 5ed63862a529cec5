import adhesiveBandage from '../../assets/illustrations/adhesive-bandage.png';
import ambulance from '../../assets/illustrations/ambulance.png';
import artistPalette from '../../assets/illustrations/artist-palette.png';
import babyBottle from '../../assets/illustrations/baby-bottle.png';
import balloon from '../../assets/illustrations/balloon.png';
import bear from '../../assets/illustrations/bear.png';
import bell from '../../assets/illustrations/bell.png';
import books from '../../assets/illustrations/books.png';
import catFace from '../../assets/illustrations/cat-face.png';
import cloud from '../../assets/illustrations/cloud.png';
import coin from '../../assets/illustrations/coin.png';
import crayon from '../../assets/illustrations/crayon.png';
import dogFace from '../../assets/illustrations/dog-face.png';
import drum from '../../assets/illustrations/drum.png';
import fox from '../../assets/illustrations/fox.png';
import hamster from '../../assets/illustrations/hamster.png';
import handshake from '../../assets/illustrations/handshake.png';
import hatchingChick from '../../assets/illustrations/hatching-chick.png';
import heartHands from '../../assets/illustrations/heart-hands.png';
import houseWithGarden from '../../assets/illustrations/house-with-garden.png';
import koala from '../../assets/illustrations/koala.png';
import lion from '../../assets/illustrations/lion.png';
import magnifyingGlassTiltedLeft from '../../assets/illustrations/magnifying-glass-tilted-left.png';
import mascot from '../../assets/illustrations/mascot.png';
import megaphone from '../../assets/illustrations/megaphone.png';
import openBook from '../../assets/illustrations/open-book.png';
import panda from '../../assets/illustrations/panda.png';
import parcel from '../../assets/illustrations/parcel.png';
import penguin from '../../assets/illustrations/penguin.png';
import purse from '../../assets/illustrations/purse.png';
import rabbitFace from '../../assets/illustrations/rabbit-face.png';
import sparkles from '../../assets/illustrations/sparkles.png';
import sparklingHeart from '../../assets/illustrations/sparkling-heart.png';
import speechBalloon from '../../assets/illustrations/speech-balloon.png';
import spiralCalendar from '../../assets/illustrations/spiral-calendar.png';
import stethoscope from '../../assets/illustrations/stethoscope.png';
import straightRuler from '../../assets/illustrations/straight-ruler.png';
import syringe from '../../assets/illustrations/syringe.png';
import teddyBear from '../../assets/illustrations/teddy-bear.png';
import tulip from '../../assets/illustrations/tulip.png';
import worldMap from '../../assets/illustrations/world-map.png';

export const ILLUSTRATIONS = {
  adhesiveBandage,
  ambulance,
  artistPalette,
  babyBottle,
  balloon,
  bear,
  bell,
  books,
  catFace,
  cloud,
  coin,
  crayon,
  dogFace,
  drum,
  fox,
  hamster,
  handshake,
  hatchingChick,
  heartHands,
  houseWithGarden,
  koala,
  lion,
  magnifyingGlassTiltedLeft,
  mascot,
  megaphone,
  openBook,
  parcel,
  panda,
  penguin,
  purse,
  rabbitFace,
  sparkles,
  sparklingHeart,
  speechBalloon,
  spiralCalendar,
  stethoscope,
  straightRuler,
  syringe,
  teddyBear,
  tulip,
  worldMap,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
