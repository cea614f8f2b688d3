import { itemKey } from '../quantities/item';
import { StoreType } from './storeTypes';

// Only words that mean one thing in a shop: not "bulb", "nuts" or "tablets".
const WORDS: Record<StoreType, string> = {
  // Everything else is a grocery. These would be mistaken for something below.
  grocery: `bow tie,cheese board,coffee filter,courgette flower,edible flower,fabric conditioner,flower water,
    jacket potato,vitamin water`,
  pharmacy: `after sun,aftersun,allergy,antacid,antihistamine,antiseptic,acetaminophen,advil,aspirin,band aid,
    bandage,blister,body lotion,calpol,conditioner,condom,contact lens,cotton bud,cotton pad,cotton wool,cough,
    decongestant,deodorant,ear drops,earplugs,eye drops,eyeliner,face cream,face wash,first aid,floss,gauze,
    gaviscon,hair dye,hand cream,hay fever,hayfever,ibuprofen,inhaler,insect repellent,laxative,lemsip,
    lens solution,lip balm,lipstick,lozenge,magnesium,mascara,medication,medicine,melatonin,moisturiser,
    moisturizer,mouthwash,multivitamin,nail clippers,nail file,nail polish,nail varnish,nasal,nose spray,nurofen,
    ointment,painkiller,paracetamol,pill,plaster,pregnancy test,prescription,razor,sanitary,sanitiser,sanitizer,
    shampoo,shaving,sudocrem,sun cream,sunblock,suncream,sunscreen,supplement,tampon,thermometer,toothbrush,
    toothpaste,tweezers,tylenol,vaseline,vitamin`,
  hardware: `allen key,battery,bolt,bracket,cable tie,caulk,cement,chisel,compost,dowel,drill,extension cord,
    extension lead,filler,fuse,glue,grout,hammer,hinge,hook,hose,ladder,led bulb,light bulb,lightbulb,lumber,
    mulch,nail,padlock,paint,paintbrush,pliers,plug,plunger,plywood,polyfilla,potting soil,rawlplug,rope,
    sandpaper,saw,screw,screwdriver,sealant,shovel,smoke alarm,spade,spanner,spirit level,superglue,tape,timber,
    varnish,wallpaper,washer,wd 40,wd40,weedkiller,white spirit,wire,wrench`,
  other: `balloon,birthday card,book,boots,cartridge,charger,envelope,flowers,gift,greeting card,headphones,
    jacket,jeans,magazine,notebook,pen,pencil,postcard,present,printer,shirt,shoes,socks,stamp,toy,trousers,
    umbrella,wrapping paper`,
};

let storesByKey: Map<string, StoreType> | undefined;

/** By the name's English words: a pair before a single one, and a later before an earlier. */
export function guessStore(name: string): StoreType {
  const stores = (storesByKey ??= new Map(
    StoreType.options.flatMap((type) => WORDS[type].split(',').map((word) => [itemKey(word), type] as const)),
  ));
  const words = itemKey(name).split(' ');
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...words, ...pairs].flatMap((key) => stores.get(key) ?? []).at(-1) ?? 'grocery';
}
