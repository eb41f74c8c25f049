// Each export is a tab, under its name in TabParams.

export { NearbyScreen as Nearby } from '@/features/nearby/NearbyScreen';

export { AchievementsScreen as Achievements } from '@/features/rewards/AchievementsScreen';

export { LeaderboardScreen as Leaderboard } from '@/features/rewards/LeaderboardScreen';
