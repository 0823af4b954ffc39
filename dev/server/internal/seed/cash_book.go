package seed

func (t *timeline) addCashBook() {}
