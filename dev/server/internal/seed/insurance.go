package seed

func (t *timeline) addInsurance() {}
