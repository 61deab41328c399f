package seed

// samplePost is anonymous when authorName is empty.
type samplePost struct {
	authorName string
	body       string
}

type sampleThread struct {
	group         string
	ageMinutes    int
	post          samplePost
	replies       []samplePost
	reportReasons []string
}

// sampleThreads lists each group oldest first, because feeds follow insertion order.
var sampleThreads = []sampleThread{
	{
		group: "relationships", ageMinutes: 1600,
		post:    samplePost{"Priya", "I finally told my partner what the week before my period is really like. He listened, then put it in his calendar as “extra kindness week”."},
		replies: []samplePost{{"Jo", "This made my day. Stealing the name."}},
	},
	{
		group: "relationships", ageMinutes: 190,
		post:    samplePost{"", "My closest friend moved abroad and our calls keep getting shorter. How do you keep a friendship going across time zones?"},
		replies: []samplePost{{"Amara", "Voice notes saved ours. No scheduling, and you still hear each other laugh."}},
	},
	{
		group: "pms_sos", ageMinutes: 1500,
		post:          samplePost{"Lux", "Throw away your painkillers! My detox tea ends cramps for good. Message me for 50% off."},
		reportReasons: []string{"spam", "spam", "misinformation"},
	},
	{
		group: "pms_sos", ageMinutes: 75,
		post: samplePost{"Rin", "How do you explain PMS days at work without oversharing?"},
	},
	{
		group: "pms_sos", ageMinutes: 32,
		post:    samplePost{"Jo", "A short walk before dinner has made this week so much easier. Sharing in case it helps someone else."},
		replies: []samplePost{{"Priya", "Same here. Even ten minutes counts."}, {"", "Putting my shoes on now. Thank you."}},
	},
	{
		group: "pms_sos", ageMinutes: 14,
		post: samplePost{"", "Cried at an advert for soup today. Please tell me it’s not only me."},
		replies: []samplePost{
			{"Amara", "Last month it was a dog in a raincoat. You’re in good company."},
			{"", "I cried because the last biscuit looked lonely."},
			{"Rin", "Not only you. Be gentle with yourself tonight 💜"},
		},
	},
	{
		group: "mental_health", ageMinutes: 2900,
		post:    samplePost{"Amara", "Booked my first therapy session after putting it off for a year. Nervous, and a little proud."},
		replies: []samplePost{{"", "The booking is the hardest part. Well done."}},
	},
	{
		group: "mental_health", ageMinutes: 130,
		post: samplePost{"", "Today’s win: I got up, showered and opened the curtains. That’s the whole list, and it’s enough."},
	},
	{
		group: "ttc", ageMinutes: 700,
		post:          samplePost{"Lux", "Doctors won’t tell you this, but eating pineapple every day guarantees it works."},
		reportReasons: []string{"misinformation"},
	},
	{
		group: "ttc", ageMinutes: 240,
		post:    samplePost{"", "Month nine. The two-week wait never gets shorter. What do you do to keep your mind busy?"},
		replies: []samplePost{{"Hana", "Jigsaws, and one nice plan for every weekend. Thinking of you."}},
	},
	{
		group: "motherhood", ageMinutes: 420,
		post:    samplePost{"Hana", "She slept five hours in a row and I spent four of them checking that she was breathing."},
		replies: []samplePost{{"Priya", "Every one of us has done this. It gets easier."}},
	},
	{
		group: "venting", ageMinutes: 55,
		post:    samplePost{"", "I’m so tired of being the one who remembers everything for everyone. No advice needed. I just had to say it."},
		replies: []samplePost{{"", "Heard. Every word."}},
	},
}
