package seed

func (t *timeline) addPartners() {}
