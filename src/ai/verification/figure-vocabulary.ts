const SMALL_NUMBERS =
	"zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen";
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety";

export const VALUES_BY_WORD: ReadonlyMap<string, number> = new Map([
	...SMALL_NUMBERS.split(" ").map((word, index) => [word, index] as const),
	...TENS.split(" ").map((word, index) => [word, 20 + 10 * index] as const),
]);

export const SCALES_BY_WORD: ReadonlyMap<string, number> = new Map([
	["hundred", 1e2],
	["thousand", 1e3],
	["k", 1e3],
	["million", 1e6],
	["m", 1e6],
	["mn", 1e6],
	["billion", 1e9],
	["b", 1e9],
	["bn", 1e9],
	["trillion", 1e12],
]);

export const DOLLAR_CODES = "USD AUD CAD HKD NZD SGD".split(" ");
export const CURRENCY_CODES = [
	...DOLLAR_CODES,
	..."GBP EUR CHF JPY NOK SEK DKK PLN TRY TRL INR".split(" "),
];

/** Money and percentages. */
export const AMOUNT_UNITS_BY_SPELLING = indexUnits([
	"percentage point",
	"%,percent,per cent",
	"£,gbp,pound",
	"$,usd,us$,dollar",
	"€,eur,euro",
	"aud,a$,au$",
	"cad,c$,ca$",
	"hkd,hk$",
	"nzd,nz$",
	"sgd,s$",
]);

export const MEASUREMENT_UNITS_BY_SPELLING = indexUnits([
	"mcg,µg,μg,microgram",
	"mg,milligram",
	"g,gram",
	"kg,kilogram,kilo",
	"lb,pound",
	"ml,millilitre,milliliter",
	"dl,decilitre,deciliter",
	"l,litre,liter",
	"mm,millimetre,millimeter",
	"cm,centimetre,centimeter",
	"m2,m²,square metre,square meter",
	"m,metre,meter",
	"km,kilometre,kilometer",
	"minute,min",
	"hour,hr",
	"week,wk",
	"year,yr",
	..."day month second mile tonne mmol mmhg bpm iu unit °c °f kw mw".split(" "),
]);

/** Each entry lists the spellings of one unit, its name first. A spelling can take a plural "s". */
function indexUnits(entries: string[]): ReadonlyMap<string, string | undefined> {
	return new Map(
		entries
			.map((entry) => entry.split(","))
			.flatMap((spellings) => spellings.map((spelling) => [spelling, spellings[0]])),
	);
}
