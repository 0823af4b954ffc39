package marketdata

type RateSource interface{}

func NewPTAXClient(baseURL string) (RateSource, error) { return nil, nil }
