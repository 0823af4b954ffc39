package seed

func (t *timeline) addInvestments() {}
