package document

type Store interface{}

func NewDirectoryStore(directory string, secret []byte) (Store, error) { return nil, nil }
