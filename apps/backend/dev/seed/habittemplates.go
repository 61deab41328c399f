package seed

type habitTemplate struct {
	name         string
	emoji        string
	reminderTime string
	weekdays     []int
	steps        []string
	isPMSOnly    bool
	// streak is the number of consecutive completed scheduled days before today.
	streak          int
	todayCheckCount int
}

// countChecks returns the number of checks that complete a day.
func (t habitTemplate) countChecks() int { return max(1, len(t.steps)) }

var (
	everyDay = []int{0, 1, 2, 3, 4, 5, 6}
	workdays = []int{1, 2, 3, 4, 5}

	habitColors = []string{"#6C63FF", "#3E8BEF", "#1FAE99", "#B45FD6", "#EE8A22", "#F2567F", "#4FA653", "#8A7B6B"}

	habitTemplates = []habitTemplate{
		{name: "Evening wind-down", emoji: "🌙", reminderTime: "21:30", weekdays: everyDay, steps: []string{"Phone away", "Read ten pages"}, streak: 12, todayCheckCount: 1},
		{name: "Drink water", emoji: "💧", reminderTime: "09:00", weekdays: everyDay, streak: 3, todayCheckCount: 1},
		{name: "Gentle yoga", emoji: "🧘", reminderTime: "07:30", weekdays: []int{0, 3, 5}, streak: 6},
		{name: "Swap coffee for tea", emoji: "🍵", weekdays: everyDay, isPMSOnly: true, streak: 4},
		{name: "Walk outside", emoji: "👟", weekdays: workdays, streak: 8},
		{name: "Take vitamins", emoji: "💊", reminderTime: "08:00", weekdays: everyDay, streak: 24, todayCheckCount: 1},
		{name: "Eat something green", emoji: "🥗", weekdays: everyDay, steps: []string{"Lunch", "Dinner"}, streak: 2},
		{name: "Write in my journal", emoji: "📝", weekdays: everyDay, streak: 5},
		{name: "Skin care", emoji: "🧴", weekdays: everyDay, steps: []string{"Cleanse", "Moisturise", "Sunscreen"}, streak: 16},
		{name: "Swim", emoji: "🏊", weekdays: []int{2, 6}, streak: 3},
		{name: "Floss", emoji: "🦷", weekdays: everyDay, streak: 9},
		{name: "Practise Spanish", emoji: "💬", weekdays: everyDay, steps: []string{"Ten new words", "Listen to a story"}, streak: 1},
		{name: "Morning light", emoji: "🌞", weekdays: everyDay, streak: 7},
		{name: "Strength training", emoji: "💪", weekdays: []int{1, 3, 5}, steps: []string{"Warm up", "Lift", "Stretch"}, streak: 4},
		{name: "Cook at home", emoji: "🍳", weekdays: workdays, streak: 2},
		{name: "Tidy up", emoji: "🧹", weekdays: everyDay, steps: []string{"Make the bed", "Clear the desk"}, streak: 11},
		{name: "In bed by eleven", emoji: "😴", reminderTime: "22:30", weekdays: everyDay},
		{name: "Walk the dog", emoji: "🐶", weekdays: everyDay, steps: []string{"Morning", "Midday", "Evening"}, streak: 20},
		{name: "Three good things", emoji: "🙏", weekdays: everyDay, streak: 6},
		{name: "Screen-free meals", emoji: "📵", weekdays: everyDay, steps: []string{"At breakfast", "At lunch", "At dinner"}, streak: 3},
	}
)
