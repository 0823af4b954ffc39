package intent

import (
	"maps"
	"slices"
	"strings"
)

// A tolerant topic may leave one word in five unmatched, and at most two.
const (
	wordsPerUnmatchedWord = 5
	maxUnmatchedWordCount = 2
)

type wordSet map[string]bool

// newWordSet returns the set of the space-separated words.
func newWordSet(words string) wordSet {
	set := wordSet{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

func (s wordSet) hasWord(word string) bool { return s[word] }

// topic needs a word of each keyword set. It matches those, its allowed words and the stop words.
type topic struct {
	intent       Intent
	keywordSets  []wordSet
	allowedWords wordSet
	// isTolerant accepts a few unmatched words. It suits only keywords with one likely question:
	// beside a product's name, an unmatched word is usually the question itself.
	isTolerant bool
}

func newTopic(intent Intent, keywordLists ...string) topic {
	rule := topic{intent: intent, allowedWords: newWordSet(strings.Join(keywordLists, " "))}
	for _, keywords := range keywordLists {
		rule.keywordSets = append(rule.keywordSets, newWordSet(keywords))
	}
	return rule
}

func (t topic) allowWords(wordLists ...string) topic {
	maps.Copy(t.allowedWords, newWordSet(strings.Join(wordLists, " ")))
	return t
}

func (t topic) tolerateUnmatchedWords() topic {
	t.isTolerant = true
	return t
}

func (t topic) hasKeywords(words []string) bool {
	for _, keywords := range t.keywordSets {
		if !slices.ContainsFunc(words, keywords.hasWord) {
			return false
		}
	}
	return true
}

func (t topic) countUnmatchedWords(words []string) (unmatchedCount int) {
	for _, word := range words {
		if !t.allowedWords.hasWord(word) && !stopWords.hasWord(word) {
			unmatchedCount++
		}
	}
	return unmatchedCount
}

// findTopic returns the intent of the first topic that matches every word or, failing that, the
// only intent that leaves the fewest words unmatched.
func findTopic(words []string) Intent {
	for unmatchedCount := range min(len(words)/wordsPerUnmatchedWord, maxUnmatchedWordCount) + 1 {
		intents := listMatchingIntents(words, unmatchedCount)
		if unmatchedCount > 0 && len(intents) > 1 {
			return Unknown
		}
		if len(intents) > 0 {
			return intents[0]
		}
	}
	return Unknown
}

func listMatchingIntents(words []string, unmatchedCount int) []Intent {
	var intents []Intent
	for _, rule := range topics {
		isCandidate := rule.hasKeywords(words) && (unmatchedCount == 0 || rule.isTolerant)
		if isCandidate && rule.countUnmatchedWords(words) == unmatchedCount && !slices.Contains(intents, rule.intent) {
			intents = append(intents, rule.intent)
		}
	}
	return intents
}

// stopWords do not change a question's subject.
var stopWords = newWordSet(`
	a o as os um uma de do da dos das em no na nos nas ao para por pelo pela com e ou que se sobre
	eu me mim meu minha nosso nossa voce voces gente esse essa este esta isso desse dessa deste ai aqui la ja agora hoje tambem mesmo so
	qual quais quando quanto como onde cade sao estou ser vai vou tem tenho ter posso pode poderia consigo
	quero queria gostaria preciso precisando querendo saber sabe ver olhar consultar conferir mostra mostrar diz dizer fala informa informar
	explica explicar entender funciona faz faco fazer usar uso acho fica duvida informacao ajuda ajudar app aplicativo porteira banco
	oi ola opa bom boa dia tarde noite tudo bem favor gentileza obrigado obrigada moco moca amigo senhor senhora uai ne entao
	aquele aquela algum alguma ainda mais dar deu jeito tal trem negocio rapaz pessoal num numa muito passa vejo veja diga explique mostre
	funcionam possivel sera certinho direitinho atual

	an the of to in on at for from with and or about i im my our we you your it its this that there here now today
	what whats wat wats when whens where wheres how hows which much is are am be will does have has got can could would
	want need like know see check show tell explain work works any look looking current give make get use find help question information bank
	hi hello hey good morning afternoon evening please thanks thank`)
