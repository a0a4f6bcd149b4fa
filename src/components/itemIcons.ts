import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Apple from 'lucide-react-native/icons/apple';
import Armchair from 'lucide-react-native/icons/armchair';
import Baby from 'lucide-react-native/icons/baby';
import Bandage from 'lucide-react-native/icons/bandage';
import Bath from 'lucide-react-native/icons/bath';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bed from 'lucide-react-native/icons/bed';
import Beer from 'lucide-react-native/icons/beer';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bike from 'lucide-react-native/icons/bike';
import Blender from 'lucide-react-native/icons/blender';
import Bone from 'lucide-react-native/icons/bone';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Broom from 'lucide-react-native/icons/broom';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Bug from 'lucide-react-native/icons/bug';
import Bus from 'lucide-react-native/icons/bus';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Camera from 'lucide-react-native/icons/camera';
import CanSoda from 'lucide-react-native/icons/can-soda';
import Candy from 'lucide-react-native/icons/candy';
import Car from 'lucide-react-native/icons/car';
import Carrot from 'lucide-react-native/icons/carrot';
import Carton from 'lucide-react-native/icons/carton';
import Cat from 'lucide-react-native/icons/cat';
import ChocolateBar from 'lucide-react-native/icons/chocolate-bar';
import Cigarette from 'lucide-react-native/icons/cigarette';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Citrus from 'lucide-react-native/icons/citrus';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Dog from 'lucide-react-native/icons/dog';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Eye from 'lucide-react-native/icons/eye';
import FaceAngry from 'lucide-react-native/icons/face-angry';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Faucet from 'lucide-react-native/icons/faucet';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Folder from 'lucide-react-native/icons/folder';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Germ from 'lucide-react-native/icons/germ';
import Gift from 'lucide-react-native/icons/gift';
import GlassWater from 'lucide-react-native/icons/glass-water';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Guitar from 'lucide-react-native/icons/guitar';
import HandsFolded from 'lucide-react-native/icons/hands-folded';
import Headphones from 'lucide-react-native/icons/headphones';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mop from 'lucide-react-native/icons/mop';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PersonArmsSpread from 'lucide-react-native/icons/person-arms-spread';
import PersonRunning from 'lucide-react-native/icons/person-running';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import PersonSwimming from 'lucide-react-native/icons/person-swimming';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Pipette from 'lucide-react-native/icons/pipette';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Recycle from 'lucide-react-native/icons/recycle';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import RobotVacuum from 'lucide-react-native/icons/robot-vacuum';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Shovel from 'lucide-react-native/icons/shovel';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import Soup from 'lucide-react-native/icons/soup';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Syringe from 'lucide-react-native/icons/syringe';
import Target from 'lucide-react-native/icons/target';
import TestTube from 'lucide-react-native/icons/test-tube';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Toilet from 'lucide-react-native/icons/toilet';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import Tornado from 'lucide-react-native/icons/tornado';
import TowelRack from 'lucide-react-native/icons/towel-rack';
import Trash from 'lucide-react-native/icons/trash';
import Trees from 'lucide-react-native/icons/trees';
import TubeLotion from 'lucide-react-native/icons/tube-lotion';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import Wine from 'lucide-react-native/icons/wine';
import Zap from 'lucide-react-native/icons/zap';

/** The icons that users can pick. The keys are stored with their items, so never rename one. */
export const ITEM_ICONS: Record<string, LucideIcon> = {
  activity: Activity,
  apple: Apple,
  armchair: Armchair,
  baby: Baby,
  bandage: Bandage,
  bath: Bath,
  'battery-low': BatteryLow,
  bed: Bed,
  beer: Beer,
  'biceps-flexed': BicepsFlexed,
  bike: Bike,
  blender: Blender,
  bone: Bone,
  'book-open': BookOpen,
  brain: Brain,
  briefcase: Briefcase,
  broom: Broom,
  bubbles: Bubbles,
  bug: Bug,
  bus: Bus,
  'cake-slice': CakeSlice,
  camera: Camera,
  'can-soda': CanSoda,
  candy: Candy,
  car: Car,
  carrot: Carrot,
  carton: Carton,
  cat: Cat,
  'chocolate-bar': ChocolateBar,
  cigarette: Cigarette,
  'circle-dot': CircleDot,
  citrus: Citrus,
  cloud: Cloud,
  'cloud-lightning': CloudLightning,
  coffee: Coffee,
  cookie: Cookie,
  'cooking-pot': CookingPot,
  croissant: Croissant,
  'cup-soda': CupSoda,
  dog: Dog,
  droplet: Droplet,
  droplets: Droplets,
  dumbbell: Dumbbell,
  'egg-fried': EggFried,
  eye: Eye,
  'face-angry': FaceAngry,
  'face-grinning': FaceGrinning,
  'face-slightly-frowning': FaceSlightlyFrowning,
  'face-slightly-smiling': FaceSlightlySmiling,
  faucet: Faucet,
  fish: Fish,
  flame: Flame,
  'flower-2': Flower2,
  folder: Folder,
  footprints: Footprints,
  fuel: Fuel,
  'gamepad-2': Gamepad2,
  germ: Germ,
  gift: Gift,
  'glass-water': GlassWater,
  'graduation-cap': GraduationCap,
  guitar: Guitar,
  'hands-folded': HandsFolded,
  headphones: Headphones,
  heart: Heart,
  'heart-pulse': HeartPulse,
  hourglass: Hourglass,
  house: House,
  'key-round': KeyRound,
  languages: Languages,
  leaf: Leaf,
  list: List,
  'list-checks': ListChecks,
  mail: Mail,
  'map-pin': MapPin,
  martini: Martini,
  milk: Milk,
  moon: Moon,
  'moon-star': MoonStar,
  mop: Mop,
  mountain: Mountain,
  music: Music,
  'notebook-pen': NotebookPen,
  palette: Palette,
  'paw-print': PawPrint,
  'person-arms-spread': PersonArmsSpread,
  'person-running': PersonRunning,
  'person-standing': PersonStanding,
  'person-swimming': PersonSwimming,
  phone: Phone,
  pill: Pill,
  'pill-bottle': PillBottle,
  pipette: Pipette,
  pizza: Pizza,
  plane: Plane,
  recycle: Recycle,
  refrigerator: Refrigerator,
  'robot-vacuum': RobotVacuum,
  sandwich: Sandwich,
  scissors: Scissors,
  'shopping-cart': ShoppingCart,
  shovel: Shovel,
  'shower-head': ShowerHead,
  siren: Siren,
  smartphone: Smartphone,
  'soap-dispenser-droplet': SoapDispenserDroplet,
  soup: Soup,
  sparkles: Sparkles,
  'spray-can': SprayCan,
  sprout: Sprout,
  star: Star,
  stethoscope: Stethoscope,
  sun: Sun,
  sunrise: Sunrise,
  sunset: Sunset,
  syringe: Syringe,
  target: Target,
  'test-tube': TestTube,
  thermometer: Thermometer,
  timer: Timer,
  toilet: Toilet,
  toothbrush: Toothbrush,
  tornado: Tornado,
  'towel-rack': TowelRack,
  trash: Trash,
  trees: Trees,
  'tube-lotion': TubeLotion,
  tv: Tv,
  users: Users,
  utensils: Utensils,
  wallet: Wallet,
  'washing-machine': WashingMachine,
  'waves-horizontal': WavesHorizontal,
  weight: Weight,
  wind: Wind,
  wine: Wine,
  zap: Zap,
};
