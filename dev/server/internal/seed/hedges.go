package seed

func (t *timeline) addHedges() {}
