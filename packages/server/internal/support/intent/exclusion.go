package intent

import "strings"

// exclusionPattern matches what makes a topic's standard answer wrong: "o pix não caiu" names Pix,
// but does not ask how to send one.
var exclusionPattern = compileWordPattern(strings.Join([]string{
	// Negations and complaints.
	`nao|nunca|nem|nada|sem|not|never|without|(do|does|did|is|was|has|have|wo|ca)nt|cannot`,
	`err[oa]\w*|engano|problema|defeito|falh\w+|indevid\w+|duplic\w+|duas vezes|reclam\w+|absurd\w+|cobrar(am|o)|descontar(am|o)`,
	`wrong\w*|error|mistake|problem|fail\w*|twice|complain\w*|charged`,
	// Operations that no answer explains.
	`cancel\w+|desist\w+|encerr\w+|estorn\w+|devol\w+|(re)?negoci(ar|acao)|quitar|adia\w+|antecip\w+|vender|resgat\w+|sacar|exclu\w+`,
	`close|refund\w*|revers\w+|postpone|sell|withdraw\w*|delete`,
	// Subjects that no answer covers.
	`cartao|cheque|emprestimo|financ(iar|iamento)|custeio|pronaf|poupanca|fgts|devedor|tarifas?|custa|exterior`,
	`card|loan|overdraft|fees?|costs?|abroad|international`,
	// A particular payment.
	`(meu|minha|my) (pix|ted|transferencia|transfer|wire)$`,
	// "Seguro" as "safe", and "trava" as "freezes".
	`(aplicativo|app|banco|pix|isso|aqui|porteira) (e|esta) seguro|^e seguro|(aplicativo|app) trava`,
}, "|"))
