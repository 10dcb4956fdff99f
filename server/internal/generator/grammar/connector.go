package grammar

import (
	"regexp"
	"strings"
)

const (
	// logicalConnectorExpression matches the connectors that a sentence can lose wherever they stand in its first clause.
	logicalConnectorExpression = `donc|cependant|pourtant|toutefois|néanmoins|en effet|d'ailleurs|par ailleurs|en outre|de surcroît|du reste|` +
		`en revanche|par contre|par conséquent|certes|enfin|finalement|pour (?:sa|leur) part|de (?:son|leur) côté|quant à (?:lui|elles?|eux)`
	// verbConnectorExpression matches the connectors that have another meaning away from the verb.
	verbConnectorExpression = `alors|ainsi|aussi|également|ensuite|d'abord|au contraire|à l'inverse|dès lors|à (?:son|leur) tour`
)

var (
	leadingConnectorPattern = regexp.MustCompile(`^(?i:(?:` + logicalConnectorExpression + `|mais|or|et|car|puis|ainsi|alors|ensuite|de plus|au contraire|[àa] l'inverse|` +
		`seulement|en contrepartie|concrètement|plus précisément|entre-temps|(?:tout )?d'abord|c'est pourquoi|dès lors|de même|en fait|en réalité|en résumé|en conclusion|` +
		`autrement dit|d'une part|d'autre part|premièrement|deuxièmement|surtout|bref|désormais|rapidement|` +
		`parallèlement|dans le même temps|en même temps|en retour|de fait|inversement|peu à peu|progressivement|au total|` +
		`au final|par définition|attention|pour autant|par la suite|très vite|parcontre|auparavant|à l'opposé|en somme|en particulier|en échange|dans ce (?:contexte|cadre)|` +
		`(?:on sait (?:aujourd'hui )?|il est vrai )que)(?:,? |,))+`)
	// governingConnectorPattern matches a connector that governs a noun or a clause, and so belongs to its sentence.
	governingConnectorPattern = regexp.MustCompile(`^(?i:à l'inverse|au contraire|à l'opposé|en échange) d(?:e|u|es|')\b|^(?:Alors|Ainsi|De même|Dès lors) qu|^De plus en |^Seulement \d|^Et si `)
	leadingAdverbPattern      = regexp.MustCompile(`^\pL+(?:ément|emment|amment|[lqv]u?ement), `)
	etymologyPattern          = regexp.MustCompile(`^(?:Du|Issue? du|Venant du) (?:latin|grec) .*[»")], `)
	// logicalConnectorPattern captures what follows the connector.
	logicalConnectorPattern       = regexp.MustCompile(` (?:` + logicalConnectorExpression + `)( |,|\.?$)`)
	verbConnectorPattern          = regexp.MustCompile(`^(?:(?:` + verbConnectorExpression + `) )`)
	parentheticalConnectorPattern = regexp.MustCompile(`, (?:` + logicalConnectorExpression + `|lui|elles?|eux|au contraire|à l'inverse|par exemple),`)
	// reportedConsequencePattern captures a reporting verb whose "ainsi que" compares nothing.
	reportedConsequencePattern = regexp.MustCompile(`(soutient|montre|affirme|explique|estime|observe|conclut|écrit) ainsi qu`)
	// governedPhrasePattern matches a word that looks like a connector and opens a comparison or a complement.
	governedPhrasePattern = regexp.MustCompile(`^(?:aussi \S+ qu|ainsi qu|alors qu|aussi bien|dès lors qu|(?:au contraire|à l'inverse) d[eu']|ainsi :)`)
	// namingVerbForms need their "ainsi" or their "alors", which stands for what is named.
	namingVerbForms = NewWordSet("désigne désignent appelle nomme définit")
)

// RemoveConnectors removes the words that tie a sentence to the previous one: "Cependant,", "donc".
func RemoveConnectors(sentence string) string {
	sentence = etymologyPattern.ReplaceAllString(leadingAdverbPattern.ReplaceAllString(removeLeadingConnectors(sentence), ""), "")
	firstClause := SplitOutsideNesting(sentence, ClauseSeparators)[0]
	firstClause, _, _ = strings.Cut(firstClause, " «")
	rest := strings.TrimPrefix(strings.TrimSpace(sentence), firstClause)
	// After an opening phrase, one of the two commas closes that phrase.
	separator := ""
	if match := parentheticalConnectorPattern.FindStringIndex(firstClause); match != nil &&
		GetFirstToken(firstClause).IsPreposition() && !strings.Contains(firstClause[:match[0]], ",") {
		separator = ","
	}
	firstClause = parentheticalConnectorPattern.ReplaceAllString(reportedConsequencePattern.ReplaceAllString(firstClause, "$1 qu"), separator)
	return Capitalize(removeVerbConnector(removeLogicalConnector(firstClause)) + rest)
}

// ClauseSeparators end a clause without ending its sentence.
var ClauseSeparators = NewWordSet(": ;")

// removeLeadingConnectors keeps those that invert their subject and their verb: "Ainsi naît la cité".
func removeLeadingConnectors(sentence string) string {
	rest := leadingConnectorPattern.ReplaceAllString(sentence, "")
	first := GetFirstToken(rest)
	if governingConnectorPattern.MatchString(sentence) || IsVerbForm(first) && first.IsContentWord() && !first.IsCapitalized() || first.Text == "se" || first.Text == "s'" {
		return sentence
	}
	return rest
}

// removeLogicalConnector keeps one that joins two parts of clause: "et donc", ", et enfin".
func removeLogicalConnector(clause string) string {
	match := logicalConnectorPattern.FindStringSubmatchIndex(clause)
	if match == nil {
		return clause
	}
	before := clause[:match[0]]
	if strings.HasSuffix(before, ",") || strings.HasSuffix(before, " et") || strings.HasSuffix(before, " mais") || !IsBalanced(before) {
		return clause
	}
	return before + clause[match[2]:]
}

func removeVerbConnector(clause string) string {
	tokens := Tokenize(clause)
	for index, token := range tokens[:max(0, len(tokens)-1)] {
		if IsFiniteVerb(tokens, index) {
			if rest := clause[tokens[index+1].Start:]; verbConnectorPattern.MatchString(rest) && !governedPhrasePattern.MatchString(rest) && !namingVerbForms[token.Lower] {
				return clause[:token.End] + " " + verbConnectorPattern.ReplaceAllString(rest, "")
			}
			break
		}
	}
	return clause
}
