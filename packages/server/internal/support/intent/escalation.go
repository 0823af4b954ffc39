package intent

import "regexp"

// escalation matches a message that contains every one of its patterns, in any order.
type escalation struct {
	intent   Intent
	patterns []*regexp.Regexp
}

func newEscalation(intent Intent, patterns ...string) escalation {
	rule := escalation{intent: intent}
	for _, pattern := range patterns {
		rule.patterns = append(rule.patterns, compileWordPattern(pattern))
	}
	return rule
}

// compileWordPattern returns an expression that matches pattern only as whole words.
func compileWordPattern(pattern string) *regexp.Regexp {
	return regexp.MustCompile(`\b(` + pattern + `)\b`)
}

func (e escalation) matchesText(text string) bool {
	for _, pattern := range e.patterns {
		if !pattern.MatchString(text) {
			return false
		}
	}
	return true
}

// escalationKeywords are the words of the patterns whose typing errors are corrected.
const escalationKeywords = `golpe fraude roubaram roubado clonaram invadiram hackearam reconheco celular telefone
	atendente pessoa humano gerente assessor person human advisor someone stolen`

const (
	// gapPattern skips up to two words.
	gapPattern      = ` (\w+ ){0,2}`
	negationPattern = `(nao|num|nem)`
	phonePattern    = `(celular|telefone|aparelho|iphone|smartphone|tablet|phone|cellphone|mobile|device)`
	ownPhonePattern = `((o|meu|my|the) )*` + phonePattern
	theftPattern    = `roub\w+|robar\w*|furt\w+|assalt\w+|levar(am|o)|stole|stolen|theft|robbed|mugged`
	moneyPattern    = `dinheiro|grana|conta|saldo|pix|ted|transferencias?|pagamentos?|debitos?|depositos?|compras?|saques?|movimenta\w+|` +
		`money|account|balance|transfers?|payments?|transactions?|charges?`
	paymentPattern = `paguei|mandei|transferi|depositei|fiz (o|um|a|uma) (pix|ted|pagamento)|paid|sent|transferred`
	contactPattern = `lig(ou|aram|aro|ando|acao)|mensagem|sms|e ?mail|zap|whats ?app|link|call(ed|er)?|text(ed)?|message`
	requestPattern = `pedi(u|ram|ndo)|ask(ed|ing)`
)

var escalations = []escalation{
	newEscalation(LostPhone, phonePattern, theftPattern),
	newEscalation(LostPhone, `(perd(i|eu)|deixei|esqueci|lost|left|forgot) `+ownPhonePattern),
	newEscalation(LostPhone, `(`+negationPattern+` (ach|encontr)\w+|(cant|cannot) find) `+ownPhonePattern),
	newEscalation(LostPhone, phonePattern+gapPattern+`(perdido|sumiu|afundou|lost|missing)|`+phonePattern+` caiu n[oa]`),

	// The customer names the fraud.
	newEscalation(Fraud, `golp\w+|fraud\w*|clon\w+|hack\w+|estelionat\w+|cilada|vigari\w+|trambique|fals[oa]s?`),
	newEscalation(Fraud, `scam\w*|phishing|fake|unauthori[sz]ed|(was|been|got) (robbed|tricked|conned)`),
	newEscalation(Fraud, `(fui|me) (roub|assalt)\w+|fui enganad[oa]|me engan(ou|aram)|passa\w+ (a perna|para tras)`),
	// The customer disowns an operation.
	newEscalation(Fraud, negationPattern+` (fui eu|sou eu|reconheco|autorizei)|(wasnt|was not) me|(dont|didnt|not) (recogni|authori)[sz]e`),
	newEscalation(Fraud, moneyPattern, `que (eu )?(nunca|`+negationPattern+`) (fiz|mandei)|sem (eu|minha)`),
	newEscalation(Fraud, moneyPattern, negationPattern+` (fiz ess[ea]|conheco|sei quem)`),
	newEscalation(Fraud, moneyPattern, `i (didnt|did not|never) (make|made|send|sent)|without my`),
	// Money has left, or someone else has access.
	newEscalation(Fraud, moneyPattern, theftPattern+`|(tir|sac|limp|zer|rap|rasp)ar(am|o)|zer(ou|ad[oa])|sumiu|esta faltando`),
	newEscalation(Fraud, moneyPattern, `emptied|is gone|disappeared|missing`),
	newEscalation(Fraud, moneyPattern, `invad\w+|estranh\w+|suspeit\w+|esquisit\w+|strange|suspicious|(someone|somebody) (took|has taken)`),
	newEscalation(Fraud, `(alguem|someone|somebody)`+gapPattern+`(entrou|acessou|mexeu|used|using|accessed|logged)`),
	newEscalation(Fraud, `(entraram|mex(eu|endo|eram)|(acess|us)(ou|ando|aram)) (n?[ao] )?(minha conta|meu (dinheiro|app|aplicativo))`),
	// Someone poses as the bank or a relative, asks for a secret, or makes threats.
	newEscalation(Fraud, contactPattern, `(dizendo|falando|disse|falou) (que (e|era)|ser) d[aeo]|se passa\w+|pretend\w+|claiming`),
	newEscalation(Fraud, contactPattern, requestPattern, moneyPattern),
	newEscalation(Fraud, contactPattern, requestPattern+`|passei|informei|digitei|gave|shared|typed|entered`, `codigo|dados|code|details`),
	newEscalation(Fraud, requestPattern+`|passei|informei|gave|shared`, `senha|password|pin`),
	newEscalation(Fraud, `(outro|novo) numero|numero (novo|diferente)|(new|another) number`, requestPattern, moneyPattern),
	newEscalation(Fraud, `cliquei|apertei|abri|clicked|opened`, `link`),
	newEscalation(Fraud, requestPattern+`|mand(ou|aram)|told`, `instal(ar|asse|ei|l|led)|acesso remoto|remote access`),
	newEscalation(Fraud, `(me|fui|sendo) (ameac|obrigar|render)\w+|sequestr\w+|(threaten\w+|forced) me|kidnap\w*`),
	// A payment was diverted, or its seller has disappeared.
	newEscalation(Fraud, paymentPattern, `trocaram|adulter\w+|sumi(u|ram)|desapareceu|saiu do ar|me bloqueou|`+negationPattern+` (entreg\w+|existe|atende)`),
	newEscalation(Fraud, paymentPattern, `vanished|disappeared|blocked me|never delivered|stopped (answering|replying)`),

	newEscalation(Agent, `atendente|humano|assessora?|ouvidoria|human|agent|advis[oe]r|representative|(gerente|manager)$`),
	newEscalation(Agent, `(falar?|conversar?|prosear?) com`+gapPattern+`(alguem|pessoa|gente|gerente|consultora?|responsavel|funcionari[oa])`),
	newEscalation(Agent, `(chamar?|chame|atendid[oa] por)`+gapPattern+`(alguem|pessoa)|(pessoa|gente) de verdade|tem gente ai`),
	newEscalation(Agent, `me (atender?|ligar?|liguem?)|`+negationPattern+` quero (falar com )?(\w+ )?robo`),
	newEscalation(Agent, `(talk|speak|chat) (to|with)`+gapPattern+`(someone|somebody|person|manager)|real person|call me`),
}
