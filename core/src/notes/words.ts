// The English words that say what a line of a note is likely to be.

const anyOf = (words: string): string => `(?:${words.split(/,\s*/).join('|')})`;

const VERBS = `answer,apply,arrange,ask,back up,bake,book,bring,buy,call,cancel,change,charge,chase,check,choose,
  clean,clear,collect,confirm,cook,cut,decide,defrost,descale,do,download,drive,drop,e-mail,email,empty,feed,
  fetch,file,fill,find,finish,fix,fold,get,give,go,hang,help,hoover,install,invite,iron,look,make,mend,message,
  mop,move,mow,order,organise,organize,pack(?! of),paint,pay,phone,pick,plan,post,practise,prepare,print,put,
  read,register,remember,remind,renew,repair,replace,reply,reserve,return,review,ring,schedule,sell,send,set,
  sign,sort,submit,sweep,take,tell,text,thank,throw,tidy,transfer,update,vacuum,walk,wash,water,wrap,write`;

const OCCASIONS = `anniversary,appointment,barbecue,bbq,birthday,brunch,choir,cinema,class,club,concert,dentist,
  dinner,doctor,drinks,festival,film,flight,football,funeral,game,gig,haircut,holiday,interview,lesson,lunch,
  match,meeting,movie,night,parents.? evening,party,picnic,playdate,practice,quiz,rehearsal,show,sleepover,
  swimming,theatre,tournament,training,trip,vet,visit,wedding,yoga`;

const GROCERIES = `apple,avocado,bacon,bagel,banana,basil,bean,beef,beer,\\w*berrie,bin bag,biscuit,bleach,bread,
  broccoli,butter,cabbage,carrot,cereal,cheddar,cheese,chicken,chickpea,chip,chocolate,coffee,cookie,coriander,
  cracker,cream,crisp,cucumber,detergent,diaper,egg,fish,flour,foil,fruit,garlic,ginger,grape,ham,honey,hummus,
  jam,juice,ketchup,leek,lemon,lentil,lettuce,lime,liquid,mayo,milk,mince,muesli,mushroom,mustard,nappie,noodle,
  nut,oat,oil,olive,onion,orange,pasta,pea,pear,pepper,pesto,pizza,pork,potato,powder,rice,roll,salad,salmon,
  salt,sauce,sausage,soap,soup,spaghetti,spinach,sponge,stock,sugar,tablet,tea,tissue,tofu,toilet paper,tomato,
  tortilla,tuna,vinegar,wine,yogh?urt,(?:cat|dog) food`;

/** With something after it: "water" and "paint" alone are things. */
export const VERB_FIRST = new RegExp(
  `^(?:(?:we |i )?(?:must|need to|don.t forget to) )?${anyOf(VERBS)} `,
  'i',
);
export const OCCASION = new RegExp(String.raw`\b${anyOf(OCCASIONS)}s?\b`, 'i');
export const GROCERY = new RegExp(String.raw`\b${anyOf(GROCERIES)}(?:e?s)?\W*$`, 'i');
export const SHOPPING_HEADING = /^(?:shop(?:ping)?(?: list)?|groceries|supermarket|(?:to )?buy)$/i;
export const FACT = /^https?:|\b(?:password|passcode|wi-?fi|code|pin|iban|number|address)(?::| is | \S*\d)/i;
