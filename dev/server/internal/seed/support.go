package seed

func (t *timeline) addSupport() {}
