package seed

func (t *timeline) addForecast() {}
