package investment

import "porteira/server/internal/api"

// Indexes of the questions that have a rule of their own.
const (
	horizonIndex       = 0
	lossToleranceIndex = 2
	cashNeedIndex      = 5
	experienceIndex    = 6
)

const (
	maxConservativeScore = 6
	maxModerateScore     = 12
	maxScore             = 18
)

var answerScores = map[api.InvestorAnswer]int{api.InvestorAnswerA: 0, api.InvestorAnswerB: 1, api.InvestorAnswerC: 2}

// calculateScore counts the question on loss tolerance twice.
func calculateScore(answers []api.InvestorAnswer) int {
	score := answerScores[answers[lossToleranceIndex]]
	for _, answer := range answers {
		score += answerScores[answer]
	}
	return score
}

// classifyAnswers returns a cap reason only when the profile is lower than the score alone gives.
func classifyAnswers(answers []api.InvestorAnswer) (api.InvestorProfile, api.InvestorCapReason) {
	switch score := calculateScore(answers); {
	case score <= maxConservativeScore:
		return api.InvestorProfileConservative, ""
	case answers[lossToleranceIndex] == api.InvestorAnswerA:
		return api.InvestorProfileConservative, api.InvestorCapReasonNoLossTolerance
	case answers[horizonIndex] == api.InvestorAnswerA && answers[cashNeedIndex] == api.InvestorAnswerA:
		return api.InvestorProfileConservative, api.InvestorCapReasonShortTermNeed
	case score <= maxModerateScore:
		return api.InvestorProfileModerate, ""
	case answers[lossToleranceIndex] == api.InvestorAnswerB:
		return api.InvestorProfileModerate, api.InvestorCapReasonPartialLossTolerance
	case answers[experienceIndex] == api.InvestorAnswerA:
		return api.InvestorProfileModerate, api.InvestorCapReasonNoExperience
	default:
		return api.InvestorProfileAggressive, ""
	}
}
