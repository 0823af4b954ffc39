package intent

// Word lists that several topics share. A regular plural needs no entry.
const (
	accountWords    = `conta corrente account`
	moneyWords      = `dinheiro dinheirinho grana reais mil r valor money amount`
	consortiumWords = `consorcio cota grupo consortium quota group`
	instalmentWords = `parcela prestacao mensalidade instalment installment`
	insuranceWords  = `seguro segurar apolice seguradora insurance insure policy`
	hedgeWords      = `hedge hedging trava travar travamento lock`
	quoteWords      = `cotacao cotacoes orcamento quote quotation`
	commodityWords  = `boi gordo gado arroba soja milho cafe saca safra cattle soy soybean corn coffee harvest`
	assetWords      = `gado boi vaca bezerro novilha rebanho lavoura roca plantacao safra soja milho cafe cafezal milharal trator maquina
		colheitadeira caminhonete camionete caminhao veiculo carga fazenda terra rural
		cattle cow herd livestock crop soy soybean corn coffee tractor machine machinery truck vehicle cargo farm land`
	scheduleWords = `quando proxima proximo data dia hora horario mes when next date day time month`
	progressWords = `status situacao andamento anda saiu sai chegou ficou pronta pronto resposta novidade analise aprovada aprovado
		aprovaram ready news update review approved`
	requestWords = `pedi pedido pedir solicitei foi request requested asked been yet`
	perilWords   = `chuva granizo pedra geada seca enchente fogo incendio raio hail frost drought flood fire lightning`
	lossWords    = `acabou queimou pegou perdi morreu morreram destroyed burned lost died`
	paymentWords = `pagar pago paga pagamento pay payment`
	sendingWords = `mandar manda mando enviar envio passar transferir transferencia send transfer`
)

// topics are tried in order, so a specific rule precedes a general one with the same keyword.
var topics = []topic{
	newTopic(Balance, `saldo balance`).allowWords(accountWords, moneyWords, `disponivel sobrou total manda available left`),
	newTopic(Balance, `quanto much`, `tenho tem sobrou have left is`, `conta dinheiro grana account money`),
	newTopic(Balance, `tenho tem have`, `dinheiro money`, `conta account`).allowWords(`left`),
	newTopic(AccountNumber, `agencia branch`, accountWords).allowWords(`numero number`),
	newTopic(AccountNumber, `numero dados number details`, accountWords).allowWords(`bancarios`),
	newTopic(AccountStatus, `conta cadastro account application`, progressWords+` bloqueada bloqueado bloquearam recusada recusado
		liberada liberar aprovar aprovacao blocked rejected`).allowWords(requestWords, `demora tempo why was long take`),
	newTopic(NightLimit, `limite limit`).allowWords(sendingWords, `pix noturno madrugada aumentar aumento mudar mudo alterar
		night nightly raise increase change`),
	newTopic(NightLimit, `noite madrugada noturno night`, `limite quanto maximo limit much`, sendingWords+` pix limite limit`).
		allowWords(moneyWords, `depois after`).tolerateUnmatchedWords(),

	newTopic(NextInstalment, instalmentWords).
		allowWords(scheduleWords, consortiumWords, assetWords, paymentWords, `vence vencimento vencer valor atrasada due overdue amount`),
	newTopic(NextInstalment, instalmentWords, `quando vence vencer when due`).
		allowWords(scheduleWords, consortiumWords, paymentWords).tolerateUnmatchedWords(),
	newTopic(NextInstalment, consortiumWords, `devo pagar pago vence owe pay due`, scheduleWords).allowWords(assetWords, paymentWords),
	newTopic(NextDraw, `assembleia sorteio draw lottery`).
		allowWords(scheduleWords, consortiumWords, assetWords, `acontece comeca falta sai corre correr`),
	newTopic(NextDraw, `reuniao meeting`, consortiumWords).allowWords(scheduleWords),
	newTopic(Bid, `lance bid bidding`).allowWords(consortiumWords, `dou ofertar livre embutido diferenca entre maximo
		place free embedded difference between maximum`),
	newTopic(CreditLetter, `carta letter`).
		allowWords(consortiumWords, assetWords, `credito fui contemplado contemplada pegar pego comprar credit awarded buy`),
	newTopic(Consortium, `consorcio consortium`).allowWords(consortiumWords, assetWords, `entrar entro participar comprar join buy`),

	newTopic(Claim, `sinistro claim`).allowWords(insuranceWords, assetWords, `avisar aviso abrir abro comunicar file report open`),
	newTopic(Claim, `acionar aciono`, insuranceWords).allowWords(assetWords),
	newTopic(Claim, perilWords, lossWords, assetWords).allowWords(insuranceWords, `cobre cover`).tolerateUnmatchedWords(),
	newTopic(Claim, `morreu morreram tombou roubaram furtaram died stolen`, assetWords).allowWords(insuranceWords, `cabeca cobre cover`),
	newTopic(ProposalStatus, `proposta proposal`).allowWords(insuranceWords, assetWords, progressWords, requestWords),
	newTopic(ProposalStatus, insuranceWords, progressWords+` pedi solicitei requested`).allowWords(quoteWords, assetWords, requestWords),
	newTopic(HedgeStatus, hedgeWords+` ndf swap`, progressWords+` pedi mandou mandaram requested`).
		allowWords(quoteWords, commodityWords, requestWords, `preco price`),
	newTopic(QuoteStatus, quoteWords, progressWords+` minha esperando aguardando my waiting`).allowWords(requestWords),
	newTopic(Insurance, insuranceWords).allowWords(quoteWords, assetWords, perilWords, `contra contratar cotar pedir tipo vida transporte agricola
		buy offer type life transport`),
	newTopic(ForeignExchange, `dolar dolares cambio ndf swap ptax dollar usd fx exchange`).
		allowWords(quoteWords, hedgeWords, `preco valor taxa exportacao price rate foreign export`),
	newTopic(Hedge, hedgeWords).allowWords(commodityWords, `preco price`),
	newTopic(Hedge, `proteger protecao garantir segurar fixar protect fix`, `preco price`).
		allowWords(commodityWords, `medo cair queda ate fall drop`).tolerateUnmatchedWords(),

	newTopic(InvestorProfile, `perfil profile`, `investidor risco investor risk`).allowWords(`mudar refazer change`),
	newTopic(Investments, `investir investimento render aplicar aplicacao cdb lca acoes invest investing investment stock`).
		allowWords(moneyWords, `botar colocar guardar comprar opcoes renda fixa fundo buy option fixed income fund`),

	newTopic(Passkeys, `senha passkey password`).allowWords(`esqueci trocar mudar adicionar nova forgot change add new`),
	newTopic(Passkeys, `chave`, `acesso`).allowWords(`adicionar criar nova`),
	newTopic(Receive, `chave key`, `pix`, `minha my`).allowWords(`comprador frigorifico cooperativa pediu buyer asked`),
	newTopic(Receive, `chave key`).allowWords(`pix cadastrar cadastro criar nova register create add new`),
	newTopic(Receive, `receber recebo cobrar depositar deposito receive deposit`).allowWords(moneyWords, accountWords, `pix ted qr code`),
	newTopic(Receive, `me`, `paga pagar pay`, `comprador cliente frigorifico cooperativa buyer`),
	newTopic(Statement, `extrato comprovante statement receipt`).allowWords(accountWords, `segunda via pix ted boleto pagamento
		mes ano semana passado passada ontem ultimo pdf manda baixar tirar tiro pegar pego contador
		janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro
		payment last month year download accountant`),
	newTopic(Bill, `boleto bill`, paymentWords).allowWords(`vencido codigo barras overdue barcode`),
	newTopic(Bill, `luz agua energia electricity water`, paymentWords).allowWords(`conta bill`),
	newTopic(Wire, `ted wire`).allowWords(sendingWords, moneyWords, `horario hora ate cai demora hour time until`),
	newTopic(Pix, `pix transferir transferencia transfer`).allowWords(sendingWords, moneyWords),
	newTopic(Pix, sendingWords, `dinheiro money`),

	newTopic(CashBook, `livro lcdpr book cashbook`).allowWords(`caixa produtor rural contador exportar cash farm accountant export`),
	newTopic(Forecast, `previsao fluxo forecast flow`, `caixa saldo cash balance`),
	newTopic(Partners, `parceiro parceria leilao leiloes leiloeira associacao associacoes partner auction association`).
		allowWords(`gado rural rurais quem house who`),
	newTopic(SupportHours, `atendimento atende atendem suporte support open`, `horario hora domingo sabado feriado hour sunday weekend`).
		allowWords(`ate`),

	newTopic(Agent, `pessoa alguem atendimento suporte person someone support`).allowWords(`falar talk`),
	newTopic(Thanks, `obrigado obrigada brigado brigada valeu agradeco ok beleza entendi tchau thanks thank bye`).allowWords(`very`),
	newTopic(Greeting, `oi ola opa bom boa ajuda menu hi hello hey morning afternoon evening help`),
}
