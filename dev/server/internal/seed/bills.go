package seed

func (t *timeline) addBills() {}
