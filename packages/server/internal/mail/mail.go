package mail

type Sender interface{}

func NewSMTPSender(smtpURL, fromAddress string) (Sender, error) { return nil, nil }
