package seed

func (t *timeline) addConsortiums() {}
