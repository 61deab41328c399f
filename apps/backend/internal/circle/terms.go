package circle

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// termFilter matches whole words, so a blocked term inside a longer word is allowed.
type termFilter struct {
	normalizedTerms []string
}

func newTermFilter(terms []string) termFilter {
	var filter termFilter
	for _, term := range terms {
		if words := normalizeWords(term); words != "" {
			filter.normalizedTerms = append(filter.normalizedTerms, words)
		}
	}
	return filter
}

func (f termFilter) matchesText(text string) bool {
	paddedText := " " + normalizeWords(text) + " "
	return slices.ContainsFunc(f.normalizedTerms, func(term string) bool {
		return strings.Contains(paddedText, " "+term+" ")
	})
}

// normalizeWords returns the lowercase words of text, separated by single spaces and without
// accents or invisible format characters.
func normalizeWords(text string) string {
	mappedText := strings.Map(func(character rune) rune {
		switch {
		case unicode.In(character, unicode.Mn, unicode.Cf):
			return -1
		case unicode.In(character, unicode.Letter, unicode.Number):
			return unicode.ToLower(character)
		default:
			return ' '
		}
	}, norm.NFKD.String(text))
	return strings.Join(strings.Fields(mappedText), " ")
}
