package intent

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"unicode"

	"porteira/server/internal/usertext"
)

// A shorter word is one edit away from too many others.
const minCorrectedWordLength = 5

// standardSpellings expands the abbreviations of chat and the contractions of rural speech.
var standardSpellings = map[string]string{
	"q": "que", "oq": "o que", "pq": "por que", "porque": "por que", "p": "para", "pra": "para", "pro": "para o", "c": "com",
	"cum": "com", "d": "de", "n": "nao", "naum": "nao", "eh": "e", "kd": "cade", "qd": "quando", "qdo": "quando",
	"qnd": "quando", "qndo": "quando", "qto": "quanto", "qnt": "quanto", "qnto": "quanto", "ql": "qual", "cmo": "como",
	"qro": "quero", "vc": "voce", "ce": "voce", "oce": "voce", "vcs": "voces", "ces": "voces", "oces": "voces", "ta": "esta",
	"tb": "tambem", "tbm": "tambem", "hj": "hoje", "agr": "agora", "mt": "muito", "mto": "muito", "mha": "minha",
	"prox": "proxima", "pf": "por favor", "pfv": "por favor", "obg": "obrigado", "vlw": "valeu", "blz": "beleza",
	"cel": "celular", "tel": "telefone", "transf": "transferencia", "sado": "saldo", "sald": "saldo",
	"faze": "fazer", "faiz": "faz", "nois": "nos", "ve": "ver",
	"u": "you", "ur": "your", "pls": "please", "plz": "please", "thx": "thanks", "acct": "account", "wanna": "want to",
}

// splitWords returns the words of text in lower case, with no accents, digits or abbreviations.
func splitWords(text string) []string {
	foldedText := usertext.RemoveCharacters(usertext.FoldText(text), "'’")
	var words []string
	for word := range strings.FieldsFuncSeq(foldedText, func(character rune) bool { return !unicode.IsLetter(character) }) {
		words = append(words, strings.Fields(cmp.Or(standardSpellings[word], word))...)
	}
	return words
}

// homophoneReplacer gives one spelling to letters that sound alike in Portuguese.
var homophoneReplacer = strings.NewReplacer("ss", "s", "ce", "se", "ci", "si", "cao", "sao", "z", "s", "rr", "r", "ou", "o", "ch", "x")

var (
	vocabulary        = buildVocabulary()
	vocabularyBySound = indexBySound(vocabulary)
)

// buildVocabulary returns the words of every rule, sorted.
func buildVocabulary() []string {
	words := newWordSet(escalationKeywords)
	maps.Copy(words, stopWords)
	for _, rule := range topics {
		maps.Copy(words, rule.allowedWords)
	}
	return slices.Sorted(maps.Keys(words))
}

func indexBySound(words []string) map[string]string {
	wordsBySound := map[string]string{}
	for _, word := range words {
		wordsBySound[homophoneReplacer.Replace(word)] = word
	}
	return wordsBySound
}

func correctWords(words []string) []string {
	correctedWords := make([]string, len(words))
	for index, word := range words {
		correctedWords[index] = correctWord(word)
	}
	return correctedWords
}

// correctWord maps a plural, a word spelled by ear or one with a typing error to its form in the
// vocabulary.
func correctWord(word string) string {
	for _, form := range []string{word, strings.TrimSuffix(word, "s")} {
		if _, isKnown := slices.BinarySearch(vocabulary, form); isKnown {
			return form
		}
	}
	if len(word) < minCorrectedWordLength {
		return word
	}
	if knownWord, isHomophone := vocabularyBySound[homophoneReplacer.Replace(word)]; isHomophone {
		return knownWord
	}
	for _, knownWord := range vocabulary {
		if knownWord[0] == word[0] && isOneEditApart(word, knownWord) {
			return knownWord
		}
	}
	return word
}

// isOneEditApart reports whether one insertion, deletion, substitution or transposition makes two
// different words equal.
func isOneEditApart(first, second string) bool {
	for first != "" && second != "" && first[0] == second[0] {
		first, second = first[1:], second[1:]
	}
	for first != "" && second != "" && first[len(first)-1] == second[len(second)-1] {
		first, second = first[:len(first)-1], second[:len(second)-1]
	}
	isTransposition := len(first) == 2 && len(second) == 2 && first[0] == second[1] && first[1] == second[0]
	return isTransposition || (len(first) <= 1 && len(second) <= 1)
}
